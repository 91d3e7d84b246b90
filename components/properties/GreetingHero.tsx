import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgent } from '../../hooks/useRecords';
import { AppText } from '../common/AppText';
import { Hero } from '../common/Hero';
import { SearchBar } from '../common/SearchBar';

interface GreetingHeroProps {
  activeCount: number;
  onSearch: (query: string) => void;
}

export function GreetingHero({ activeCount, onSearch }: GreetingHeroProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const [firstName] = useAgent().name.split(' ');
  return (
    <Hero className="px-6 pb-7 pt-5">
      <AppText variant="pageTitle" color="onBrand" role="heading" numberOfLines={1}>
        {t('home.greeting', { name: firstName })}
      </AppText>
      <AppText variant="label" color="onBrand">
        {activeCount > 0 ? t('home.activeCount', { count: activeCount }) : t('home.welcome')}
      </AppText>
      {activeCount > 0 && (
        <SearchBar
          variant="raised"
          placeholder={t('home.search')}
          onSearch={onSearch}
          className="mt-5"
        />
      )}
    </Hero>
  );
}
