import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Property, Shortlist } from '../../utils/records';
import { AppText } from '../common/AppText';
import { RoundIconButton } from '../common/RoundIconButton';
import { StatusPill } from '../common/StatusPill';
import { PropertyThumbnail } from '../properties/PropertyThumbnail';

const ANSWER_STYLES = {
  interested: { tone: 'success', icon: 'heart' },
  not_interested: { tone: 'error', icon: 'close' },
  unanswered: { tone: 'neutral' },
} as const;

interface ShortlistAnswerRowProps {
  shortlist: Shortlist;
  property: Property;
}

export function ShortlistAnswerRow({ shortlist, property }: ShortlistAnswerRowProps): ReactElement {
  const { t } = useTranslation('shortlists');
  const navigation = useNavigation();
  const propertyId = property.id;
  const answer =
    shortlist.answers.find((entry) => entry.propertyId === propertyId)?.answer ?? 'unanswered';

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('PropertyDetails', { propertyId })}
        className="flex-1 flex-row items-center gap-3 active:opacity-70">
        <PropertyThumbnail property={property} size={56} />
        <View className="flex-1 gap-1">
          <AppText variant="small" weight="bold" numberOfLines={2}>
            {property.title}
          </AppText>
          <View className="flex-row flex-wrap gap-1">
            <StatusPill label={t(`answers.${answer}`)} {...ANSWER_STYLES[answer]} />
            {property.status !== 'active' && (
              <StatusPill label={t('hiddenProperty')} tone="warning" />
            )}
          </View>
        </View>
      </Pressable>
      {answer === 'interested' && (
        <RoundIconButton
          variant="tinted"
          icon="calendar-outline"
          label={t('scheduleVisit', { title: property.title })}
          onPress={() => navigation.navigate('VisitForm', { propertyId, leadId: shortlist.leadId })}
        />
      )}
    </View>
  );
}
