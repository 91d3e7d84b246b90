import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function PageTitle({ title, subtitle, action }: PageTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-6 py-4">
      <View className="flex-1">
        <AppText variant="pageTitle" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}
