import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Drawn above the navigator, so it can't use navigation or account hooks itself. */
  children: ReactNode;
}

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
    accessibilityHint=""
  />
);

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheetModal>(null);

  useEffect(() => sheet.current?.present(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listening.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={Backdrop}
      maxDynamicContentSize={height * 0.85}
      style={{ backgroundColor: colors.card, borderTopStartRadius: 16, borderTopEndRadius: 16 }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={{ padding: 16, paddingBottom: 16 + bottom, gap: 10 }}
        >
          <View style={{ flexDirection: 'row', alignItems: 'center' }}>
            <Text role="heading" aria-level={2} variant="heading" style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton shape={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
