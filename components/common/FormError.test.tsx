import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FormError } from './FormError';

it('announces a new message to screen readers', async () => {
  const { rerender } = await render(<FormError message={null} />);

  await rerender(<FormError message="Wrong e-mail or password." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Wrong e-mail or password.'],
  ]);
});
