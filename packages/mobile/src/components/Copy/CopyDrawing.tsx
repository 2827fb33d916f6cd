import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Image, Rect, Text } from 'react-native-svg';

import {
  COPY_COLORS,
  WATERMARK_ANGLE,
  type CopyLayout,
  type TextLine,
} from '../../provider/copy/layout';
import { pictureUri } from '../../provider/copy/types';
import type { Picture } from '../../provider/documents/types';

interface Props {
  picture: Picture;
  layout: CopyLayout;
  ref: Ref<Svg>;
}

/** Given a width, the library has the system set the text, which joins Arabic and Indic letters. */
const settingOf = ({ text, size }: TextLine) =>
  Platform.OS === 'web' ? { fontFamily: 'sans-serif' } : { inlineSize: text.length * size };

const Line = ({ line, fill }: { line: TextLine; fill: string }) => (
  <Text
    x={line.x}
    y={line.y}
    fontSize={line.size}
    fontWeight="bold"
    fill={fill}
    {...settingOf(line)}
  >
    {line.text}
  </Text>
);

/** The copy as it will be, filling its parent. */
export function CopyDrawing({ picture, layout, ref }: Props): ReactElement {
  const { width, height, pictureHeight } = layout;
  return (
    <Svg
      ref={ref}
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
    >
      <Image
        href={pictureUri(picture)}
        width={width}
        height={pictureHeight}
        preserveAspectRatio="none"
      />
      <G transform={`rotate(${WATERMARK_ANGLE} ${width / 2} ${pictureHeight / 2})`}>
        {layout.rows.map((row) => (
          <Line key={row.y} line={row} fill={COPY_COLORS.watermark} />
        ))}
      </G>
      <Rect
        y={pictureHeight}
        width={width}
        height={height - pictureHeight}
        fill={COPY_COLORS.paper}
      />
      <Line line={layout.caption} fill={COPY_COLORS.caption} />
      {layout.masks.map((mask, index) => (
        <Rect key={index} {...mask} fill={COPY_COLORS.mask} />
      ))}
    </Svg>
  );
}
