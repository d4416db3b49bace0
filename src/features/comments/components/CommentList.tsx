import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { loadNextPage } from "@/shared/api/pagination";
import type { JobRead } from "@/shared/api/schema.generated";
import { AppText, ConnectionHint, ContentCard, TextButton } from "@/shared/ui";

import { CommentsFallback } from "./CommentsFallback";
import { SentComment } from "./SentComment";
import { UnsentComment } from "./UnsentComment";
import { useJobComments } from "../useJobComments";

export function CommentList({ job }: { job: JobRead }): ReactElement {
  const { t } = useTranslation();
  const { query, sentComments, unsentComments, hasMissingComments } = useJobComments(job);

  return (
    <ContentCard title={t("comments.title")}>
      {hasMissingComments && <CommentsFallback query={query} />}
      {!hasMissingComments && sentComments.length + unsentComments.length === 0 && (
        <AppText color="onSurfaceVariant">{t("comments.empty")}</AppText>
      )}
      {query.hasNextPage && (
        <>
          <TextButton
            inline
            requiresConnection
            icon="expand-less"
            label={t("comments.showEarlier")}
            loading={query.isFetchingNextPage}
            onPress={() => void loadNextPage(query)}
          />
          <ConnectionHint />
        </>
      )}
      {sentComments.map((comment) => (
        <SentComment key={comment.id} comment={comment} job={job} />
      ))}
      {unsentComments.map((comment) => (
        <UnsentComment key={comment.id} comment={comment} job={job} />
      ))}
    </ContentCard>
  );
}
