import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import type { Masks } from '../../hooks/copy/useMasks';
import { useDirectionProps } from '../../hooks/language/useDirectionProps';
import type { CopyLayout } from '../../provider/copy/layout';
import { zoneMask, ZONES } from '../../provider/copy/masks';
import type { IdentityDocument, Picture } from '../../provider/documents/types';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { SwitchRow } from '../ui/Row';
import { Text } from '../ui/Text';
import { CopyDrawing } from './CopyDrawing';
import { MaskSurface } from './MaskSurface';

interface Props {
  kind: IdentityDocument['kind'];
  picture: Picture;
  layout: CopyLayout;
  editing: Masks;
  drawing: Ref<Svg>;
}

/** The preview with its draggable masks, and a switch for each zone that needs no dragging. */
export function CopyEditor({ kind, picture, layout, editing, drawing }: Props): ReactElement {
  const { t } = useTranslation();
  const ltr = useDirectionProps('ltr');
  const { masks, selected, put, remove } = editing;
  return (
    <>
      <View
        {...ltr}
        accessible
        role="img"
        aria-label={t('copy.picture')}
        style={[ltr.style, { aspectRatio: layout.width / layout.height }]}
      >
        <View style={StyleSheet.absoluteFill}>
          <CopyDrawing ref={drawing} picture={picture} layout={layout} />
        </View>
        <View style={{ aspectRatio: layout.width / layout.pictureHeight }}>
          <MaskSurface {...editing} />
        </View>
      </View>
      <Text variant="secondary" tone="muted">
        {t('copy.hint')}
      </Text>
      {selected && (
        <Button kind="secondary" label={t('copy.removeMask')} onPress={() => remove(selected.id)} />
      )}
      <Group>
        {ZONES.map((zone) => (
          <SwitchRow
            key={zone}
            title={t(`copy.zones.${zone}`)}
            on={masks.some((mask) => mask.id === zone)}
            onChange={(on) => (on ? put(zoneMask(kind, zone)) : remove(zone))}
          />
        ))}
      </Group>
    </>
  );
}
