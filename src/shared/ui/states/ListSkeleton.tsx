import type { ReactElement } from "react";

import { Skeleton } from "./Skeleton";
import { SkeletonRow } from "./SkeletonRow";
import { CardList } from "../content/CardList";

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 6 }: ListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </CardList>
    </Skeleton>
  );
}
