import {ThemeProvider} from '@rneui/themed';
import {render, screen} from '@testing-library/react-native';
import {APP_THEMES} from '../context/theme';
import AppText from './AppText';

jest.setTimeout(180_000);

test.each([
  ['polite', 'polite'],
  ['off', 'none'],
  [undefined, undefined],
])('aria-live %s is the Android live region %s', (liveMode, expected) => {
  render(
    <ThemeProvider theme={APP_THEMES.light}>
      <AppText aria-live={liveMode}>3 offers</AppText>
    </ThemeProvider>,
  );
  expect(screen.getByText('3 offers').props.accessibilityLiveRegion).toBe(
    expected,
  );
});
