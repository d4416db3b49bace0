import { render, screen } from "@testing-library/react-native";

import { CardListItem } from "./CardListItem";
import { AppText } from "../base/AppText";

it("gives a middle row explicit border widths, which Android needs to draw a recycled row", () => {
  render(
    <CardListItem isFirst={false} isLast={false}>
      <AppText>Row</AppText>
    </CardListItem>,
  );

  expect(screen.root).toHaveStyle({ borderTopWidth: 0, borderBottomWidth: 0 });
});
