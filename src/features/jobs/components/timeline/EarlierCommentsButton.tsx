import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCommentsQuery } from "@/features/comments/api/commentQueries";
import { loadNextPage } from "@/shared/api/pagination";
import { ConnectionHint, NextPageRow, TextButton } from "@/shared/ui";

interface EarlierCommentsButtonProps {
  jobId: string;
}

export function EarlierCommentsButton({ jobId }: EarlierCommentsButtonProps): ReactElement {
  const { t } = useTranslation();
  const query = useCommentsQuery(jobId);
  if (query.isFetchNextPageError) return <NextPageRow query={query} />;

  return (
    <>
      <TextButton
        requiresConnection
        icon="expand-less"
        label={t("comments.showEarlier")}
        loading={query.isFetchingNextPage}
        onPress={() => void loadNextPage(query)}
      />
      <ConnectionHint />
    </>
  );
}
