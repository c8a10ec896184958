import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';

const FIRST_ROWS = 60;
// Rows within this many points of the viewport are rendered, and each search key re-renders all of them.
const DRAW_DISTANCE = 250;
const NO_ANCHORING = { disabled: true };

/**
 * A virtualised list. FlashList lays out every row that it is given, so it is given more only as the reader nears the
 * end, and a search over 10,000 rows costs what one over 100 does. A new `viewKey` goes back to the top.
 */
export function LongList({ rows, viewKey, isHeader, onEndReached, ...props }) {
  const list = useRef(null);
  const [reach, setReach] = useState({ viewKey, count: FIRST_ROWS });
  const count = reach.viewKey === viewKey ? reach.count : FIRST_ROWS;
  const data = useMemo(() => rows.slice(0, count), [rows, count]);
  const headers = useMemo(
    () => isHeader && data.flatMap((row, index) => (isHeader(row) ? [index] : [])),
    [data, isHeader],
  );

  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  return (
    <FlashList
      ref={list}
      data={data}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={idOf}
      getItemType={isHeader && ((row) => (isHeader(row) ? 'header' : 'row'))}
      stickyHeaderIndices={headers}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      onEndReached={() => (count < rows.length ? setReach({ viewKey, count: count * 2 }) : onEndReached?.())}
      {...props}
    />
  );
}

const idOf = (row) => row.id;
