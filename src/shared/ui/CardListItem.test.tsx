import { render, screen } from "@testing-library/react-native";

import { AppText } from "./AppText";
import { CardListItem } from "./CardListItem";

it("gives a middle row explicit border widths, which Android needs to draw a recycled row", () => {
  render(
    <CardListItem isFirst={false} isLast={false}>
      <AppText>Row</AppText>
    </CardListItem>,
  );

  expect(screen.root).toHaveStyle({ borderTopWidth: 0, borderBottomWidth: 0 });
});
