import logoUrl from '../../src/assets/logo.svg';

const MIN_CONSOLE_WIDTH = 900;

const rootElement = document.getElementById('root')!;
document.querySelector<HTMLLinkElement>('#icon')!.href = logoUrl;

if (window.top === window && window.innerWidth >= MIN_CONSOLE_WIDTH) {
  void import('../console/startConsole').then(({startConsole}) =>
    startConsole(rootElement),
  );
} else {
  void import('./startApp').then(({startApp}) => startApp(rootElement));
}
