import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TabScreen } from '@/components/shell/Screen';
import { useContentStyle } from '@/components/shell/use-content-style';
import { useWindowClass } from '@/lib/hooks/use-window-class';
import { CONTENT_WIDTHS, GUTTER } from '@/lib/theme/layout';

import { FastingDuas, FastingDuasHeading } from './FastingDuas';
import { NextFast } from './NextFast';
import { TablePane } from './TablePane';

export function FastingScreen() {
  const { t } = useTranslation();
  const { isSplitPane } = useWindowClass();
  const contentStyle = useContentStyle();
  const paneStyle = { ...contentStyle, paddingHorizontal: GUTTER };

  return (
    <TabScreen title={t('navigation.fasting')}>
      {isSplitPane ? (
        <View className="w-full flex-1 flex-row self-center" style={{ maxWidth: CONTENT_WIDTHS.wide }}>
          <View className="flex-1">
            <ScrollView contentContainerStyle={paneStyle}>
              <NextFast />
              <FastingDuasHeading />
              <FastingDuas />
            </ScrollView>
          </View>
          <TablePane contentStyle={paneStyle} />
        </View>
      ) : (
        <TablePane contentStyle={contentStyle} header={<NextFast />} duas={<FastingDuas />} />
      )}
    </TabScreen>
  );
}
