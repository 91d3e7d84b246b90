import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ToastHost } from './ToastHost';

const KEYBOARD_HEIGHT = 300;

it('keeps toasts above the keyboard', async () => {
  useKeyboardState.mockImplementation((selector) => selector({ height: KEYBOARD_HEIGHT }));

  await render(<ToastHost />);

  expect(screen.root.props.style.bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
