import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { DialogContent, type DialogContentProps } from './DialogContent';

/**
 * A dialog that may open at any time. It is not a Modal, because iOS cannot present one while
 * another dialog, the camera or the share sheet is open.
 */
export function OverlayDialog(props: DialogContentProps): ReactElement {
  useAndroidBackButton(props.onCancel);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(props.message);
  }, [props.message]);

  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      <DialogContent {...props} />
    </View>
  );
}
