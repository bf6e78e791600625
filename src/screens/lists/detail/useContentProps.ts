import {useState} from 'react';
import {Platform, type ScrollViewProps} from 'react-native';

const CONTENT_PADDING = 10;
const IMPERCEPTIBLE_WIDTH = 0.05;

/**
 * Returns the props of the item list's content. On the web, `onLayout` reports a resized cell but not a moved one,
 * which leaves the drop targets stale. Changing the width whenever the content's height changes measures every cell again.
 */
export function useContentProps(): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'onContentSizeChange'
> {
  const [{isNarrowed}, setLayout] = useState({height: 0, isNarrowed: false});
  return {
    contentContainerStyle: {
      flexGrow: 1,
      padding: CONTENT_PADDING,
      paddingRight: CONTENT_PADDING + (isNarrowed ? IMPERCEPTIBLE_WIDTH : 0),
    },
    onContentSizeChange: Platform.select({
      web: (_width: number, height: number) =>
        setLayout(layout =>
          layout.height === height
            ? layout
            : {height, isNarrowed: !layout.isNarrowed},
        ),
    }),
  };
}
