const rootElement = document.getElementById('root')!;

void import('./startApp').then(({startApp}) => startApp(rootElement));
