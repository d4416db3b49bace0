import type { ReactElement } from "react";

import { SwitchIndicator } from "./SwitchIndicator";
import { ListRow, type ListRowProps } from "../content/ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "leading" | "disabled"> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A row that is one switch, named by its `title`. */
export function SwitchRow({
  checked,
  onChange,
  disabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      subtitleLineCount={0}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      trailing={<SwitchIndicator checked={checked} disabled={disabled} />}
    />
  );
}
