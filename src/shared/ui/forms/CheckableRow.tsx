import type { ReactElement } from "react";

import { Checkbox } from "./Checkbox";
import { ListRow, type ListRowProps } from "../content/ListRow";

interface CheckableRowProps extends Omit<ListRowProps, "onPress" | "role" | "aria-checked"> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Disables the row and replaces its checkbox with a lock. */
  locked?: boolean;
}

export function CheckableRow({
  checked,
  onChange,
  locked = false,
  disabled = false,
  leading,
  ...rowProps
}: CheckableRowProps): ReactElement {
  return (
    <ListRow
      titleColor={locked ? "onSurfaceVariant" : "onSurface"}
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      disabled={disabled || locked}
      onPress={() => onChange(!checked)}
      leading={
        <>
          <Checkbox checked={checked} locked={locked} />
          {leading}
        </>
      }
    />
  );
}
