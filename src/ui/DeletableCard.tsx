import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useI18n } from '../i18n/I18nContext';
import { IconBadge } from './Icon';
import { PressableCard } from './PressableCard';
import { MIN_TOUCH_SIZE, spacing, useColors } from './theme/theme';

interface DeletableCardProps {
  /** Read by screen readers in place of `children`. */
  label: string;
  onPress(): void;
  /** Renders the confirm step, which performs the deletion. */
  renderDeleteDialog(onCancel: () => void): ReactNode;
  backgroundColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable card. A swipe toward the start edge or its accessibility action asks to delete it. */
export function DeletableCard({
  label,
  onPress,
  renderDeleteDialog,
  backgroundColor,
  contentStyle,
  children,
}: DeletableCardProps): ReactElement {
  const { t, direction } = useI18n();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // Releasing a swipe must not count as a press.
  const [isSwiping, setIsSwiping] = useState(false);

  // A swiped card stays open behind the dialog and closes with it.
  useEffect(() => {
    if (!isDialogOpen) return undefined;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isDialogOpen]);

  function renderDeleteIcon(): ReactElement {
    return (
      <View style={styles.deleteIcon}>
        <IconBadge
          icon={Trash}
          size={MIN_TOUCH_SIZE}
          color={colors.background}
          backgroundColor={colors.error}
        />
      </View>
    );
  }

  return (
    <>
      <Swipeable
        ref={swipeableRef}
        renderLeftActions={direction === 'rtl' ? renderDeleteIcon : undefined}
        renderRightActions={direction === 'ltr' ? renderDeleteIcon : undefined}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={() => setIsDialogOpen(true)}
        // Swipeable lays out its actions for I18nManager's direction, which can differ from the app's.
        containerStyle={[styles.swipeable, { direction: I18nManager.isRTL ? 'rtl' : 'ltr' }]}
        childrenContainerStyle={{ direction }}
      >
        <PressableCard
          label={label}
          backgroundColor={backgroundColor}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => setIsDialogOpen(true)}
          // A swipe that the system cancels reports no close.
          onTouchStart={() => setIsSwiping(false)}
          onPress={isSwiping ? undefined : () => onPress()}
          contentStyle={contentStyle}
        >
          {children}
        </PressableCard>
      </Swipeable>
      {isDialogOpen && renderDeleteDialog(() => setIsDialogOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  // Swipeable's default would clip the card's shadow.
  swipeable: { overflow: 'visible' },
  deleteIcon: { justifyContent: 'center', paddingHorizontal: spacing.xl },
});
