import type { FlashListRef } from "@shopify/flash-list";
import { renderAsync, screen } from "@testing-library/react-native";
import { useEffect, useRef } from "react";
import { Text } from "react-native";

import { VirtualList } from "./VirtualList";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } };

function NameList({
  names,
  recomputesViewability = false,
}: {
  names: string[];
  recomputesViewability?: boolean;
}) {
  const listRef = useRef<FlashListRef<string>>(null);

  useEffect(() => {
    if (recomputesViewability) listRef.current?.recomputeViewableItems();
  });

  return (
    <VirtualList
      ref={listRef}
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
      onViewableItemsChanged={jest.fn()}
    />
  );
}

function listLayoutHandlers() {
  return screen.root
    .findAll((node) => node.type.toString() === "View" && node.props.onLayout)
    .map((view) => view.props.onLayout);
}

beforeEach(async () => {
  await renderAsync(<NameList names={["Bakery", "Hotel"]} />);
  await screen.findByText("Hotel");
});

it("ignores a layout event that arrives after its row was removed", async () => {
  const lastRowHandler = listLayoutHandlers().at(-1);

  await screen.rerenderAsync(<NameList names={["Hotel"]} />);

  expect(() => lastRowHandler(LAYOUT_EVENT)).not.toThrow();
});

it("recomputes the viewable rows in the commit that shrinks it", async () => {
  await screen.rerenderAsync(<NameList names={["Hotel"]} recomputesViewability />);

  expect(screen.root).toHaveTextContent("Hotel");
});
