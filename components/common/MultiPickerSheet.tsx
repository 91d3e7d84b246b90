import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { BottomBar } from './BottomBar';
import { PickerList, type PickerSource } from './PickerList';
import type { SheetProps } from './Sheet';
import { SheetModal } from './SheetModal';

interface MultiPickerSheetProps<Item> extends PickerSource<Item>, Omit<SheetProps, 'children'> {
  selectedKeys: readonly string[];
  onChange: (selectedKeys: string[]) => void;
}

export function MultiPickerSheet<Item>({
  title,
  isVisible,
  onClose,
  selectedKeys,
  onChange,
  ...source
}: MultiPickerSheetProps<Item>): ReactElement | null {
  const { t } = useTranslation();

  if (!isVisible) return null;
  return (
    <SheetModal title={title} onClose={onClose} isFullHeight>
      <PickerList
        {...source}
        role="checkbox"
        isSelected={(key) => selectedKeys.includes(key)}
        onPressItem={(item) => onChange(xor(selectedKeys, [source.getOption(item).key]))}
      />
      <BottomBar>
        <ActionButton label={t('actions.done')} onPress={onClose} className="flex-1" />
      </BottomBar>
    </SheetModal>
  );
}
