import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  action?: ReactNode;
}

export function PageTitle({ title, action }: PageTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-6 py-4">
      <AppText variant="pageTitle" role="heading" className="flex-1">
        {title}
      </AppText>
      {action}
    </View>
  );
}
