import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { FormError } from '../../components/common/FormError';
import { FormScreen } from '../../components/common/FormScreen';
import { AddressSection } from '../../components/propertyForm/AddressSection';
import { FeaturesSection } from '../../components/propertyForm/FeaturesSection';
import { ListingSection } from '../../components/propertyForm/ListingSection';
import { PhotosSection } from '../../components/propertyForm/PhotosSection';
import { PriceSection } from '../../components/propertyForm/PriceSection';
import { PropertyFormActions } from '../../components/propertyForm/PropertyFormActions';
import { usePropertyForm } from '../../hooks/properties/usePropertyForm';
import { useUnsavedPhotoCleanup } from '../../hooks/properties/usePropertyFormPhotos';
import { usePropertyFormSubmit } from '../../hooks/properties/usePropertyFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoSelection } from '../../hooks/usePhotoSelection';
import { useAgent, useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function PropertyFormScreen({
  navigation,
  route,
}: ScreenProps<'PropertyForm'>): ReactElement {
  const { t } = useTranslation('propertyForm');
  const hasContactPhone = useAgent().phone !== null;
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [isPromptingForPhone, setIsPromptingForPhone] = useState(false);

  const editor = usePropertyForm(route.params?.propertyId);
  const { control, formState } = editor.form;
  const property = useRecord('property', editor.propertyId);
  const isDeleted = editor.propertyId !== undefined && property === undefined;

  const isDraft = property === undefined || property.status === 'draft';
  const isNew = isDraft && route.params?.propertyId === undefined;
  const photoSelection = usePhotoSelection();
  const deleteUnsavedPhotos = useUnsavedPhotoCleanup(editor);
  const discardGuard = useDiscardGuard(
    formState.isDirty || photoSelection.isPreparing,
    deleteUnsavedPhotos
  );
  const { closeForm } = discardGuard;

  const { submitForm, runningAction, publishErrorMessage } = usePropertyFormSubmit(editor, {
    showPhotos() {
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: 0 });
    },
    onSaved: closeForm,
    onPublished: hasContactPhone ? closeForm : () => setIsPromptingForPhone(true),
  });

  return (
    <FormScreen
      title={isNew ? t('newTitle') : t('editTitle')}
      discardGuard={discardGuard}
      scrollViewRef={scrollViewRef}
      footer={
        <PropertyFormActions
          isDraft={isDraft}
          isDisabled={isDeleted || photoSelection.isPreparing}
          runningAction={runningAction}
          onSubmit={(action) => void submitForm(action)}
        />
      }>
      <FormError message={isDeleted ? t('deleted') : publishErrorMessage} />
      {/* The form closes when publishing ends, which would drop any edit made meanwhile. */}
      <View className="gap-8" pointerEvents={runningAction ? 'none' : 'auto'}>
        <PhotosSection editor={editor} selection={photoSelection} scrollViewRef={scrollViewRef} />
        <ListingSection control={control} />
        <PriceSection control={control} />
        <FeaturesSection control={control} />
        <AddressSection control={control} />
      </View>
      <ConfirmDialog
        isVisible={isPromptingForPhone}
        title={t('phonePrompt.title')}
        message={t('phonePrompt.message')}
        confirmLabel={t('phonePrompt.confirm')}
        cancelLabel={t('notNow')}
        onConfirm={() => {
          setIsPromptingForPhone(false);
          navigation.replace('ProfileForm', { initialFocus: 'phone' });
        }}
        onCancel={() => {
          setIsPromptingForPhone(false);
          closeForm();
        }}
      />
    </FormScreen>
  );
}
