import {createPressedUrls} from './pressedUrls';

const PRESS = {id: 'approval', url: 'cartpenny://rewards'};

test.each([
  ['as the launch notification', PRESS, false],
  ['as an event before the first subscriber', null, true],
  ['in both ways', PRESS, true],
])(
  'a press reported %s opens at the first mount only',
  async (_description, launchPress, hasEvent) => {
    const urls = createPressedUrls(async () => launchPress);
    if (hasEvent) {
      urls.recordPress(PRESS);
    }
    expect(await urls.getInitialUrl()).toBe(PRESS.url);
    expect(await urls.getInitialUrl()).toBeNull();
  },
);

test('a delivered press does not reopen at the next mount, and one between mounts does', async () => {
  const urls = createPressedUrls(async () => PRESS);
  const listener = jest.fn();
  const unsubscribe = urls.subscribe(listener);
  urls.recordPress(PRESS);
  unsubscribe();
  expect(listener.mock.calls).toEqual([[PRESS.url]]);
  expect(await urls.getInitialUrl()).toBeNull();

  urls.recordPress({id: 'reminder', url: 'cartpenny://offers'});
  expect(await urls.getInitialUrl()).toBe('cartpenny://offers');
});
