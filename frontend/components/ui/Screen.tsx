import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { IconButton } from './Button';
import { Text } from './Text';
import { VersionNotice } from './VersionNotice';

const LONG_TITLE_LENGTH = 18;
const THREE_LINE_TITLE_LENGTH = 36;
const ACTION_WIDTH = 56;

function getTabTitleVariant(
  title: string,
  isNarrow: boolean,
): 'title' | 'heading' | 'section' | 'row' {
  if (title.length > THREE_LINE_TITLE_LENGTH) return isNarrow ? 'row' : 'section';
  if (title.length > LONG_TITLE_LENGTH) return isNarrow ? 'section' : 'heading';
  return isNarrow ? 'heading' : 'title';
}

export interface ScreenLayoutProps {
  title: string;
  subtitle?: string;
  /** The header's trailing control, usually an IconButton. */
  action?: ReactNode;
  children: ReactNode;
}

/** A tab's root screen: a large title with its subtitle above it. */
export function TabScreen({
  title,
  subtitle,
  action,
  hasSecondAction,
  children,
}: ScreenLayoutProps & { hasSecondAction?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout(hasSecondAction ? ACTION_WIDTH : 0);
  return (
    <View className="flex-1 overflow-hidden bg-page" style={{ paddingTop: insets.top }}>
      <View className="min-h-20 flex-row items-center gap-3 px-5 py-3">
        <View className="flex-1">
          {subtitle ? (
            <Text color="muted" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
          <Text
            variant={getTabTitleVariant(title, isNarrow)}
            weight="bold"
            role="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        {action}
      </View>
      <VersionNotice className="mx-5 mb-3" />
      {children}
    </View>
  );
}

/** A pushed screen: a back button and a centred title. */
export function StackScreen({
  title,
  subtitle,
  action,
  children,
}: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxTitleLength = useIsNarrowLayout() ? LONG_TITLE_LENGTH : THREE_LINE_TITLE_LENGTH;
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 overflow-hidden bg-page"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center gap-2 px-5 py-3">
        <View className="w-12">
          {navigation.canGoBack() && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
          )}
        </View>
        <View className="min-h-12 flex-1 justify-center">
          {title ? (
            <Text
              variant={title.length > maxTitleLength ? 'row' : 'section'}
              role="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="text-center"
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="text-center"
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="min-w-12">{action}</View>
      </View>
      {children}
    </View>
  );
}

/** The screen's main actions, within thumb reach. Its last child. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 border-t border-outline bg-page px-5 py-3">{children}</View>;
}
