import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColorTokens } from '../../hooks/useColorTokens';
import { BrandHeaderArea } from './BrandHeaderArea';

const FAR_ROOFLINE =
  'M0 120V70h26V48h34v30l30-24 30 24V62h30v22h28V56l28-22 28 22v16h22V26h40v38l30-26 30 26V14h34v106Z';
const NEAR_ROOFLINE =
  'M0 120V98l28-20 28 20h22V84h36v18l34-24 34 24h24V88h30v8l38-30 14 11v-9h10v17l14 11h18V78l30-22 30 22v42Z';

interface HeroProps {
  /** Applies to the content area, below the status bar. */
  className?: string;
  children?: ReactNode;
}

export function Hero({ className, children }: HeroProps): ReactElement {
  const { white } = useColorTokens();
  return (
    <BrandHeaderArea className="rounded-b-[32px]">
      <View aria-hidden className="absolute inset-x-0 bottom-0 aspect-[13/4]">
        <Svg width="100%" height="100%" viewBox="0 0 390 120">
          <Path d={FAR_ROOFLINE} fill={white} opacity={0.12} />
          <Path d={NEAR_ROOFLINE} fill={white} opacity={0.16} />
        </Svg>
      </View>
      <View className={className}>{children}</View>
    </BrandHeaderArea>
  );
}
