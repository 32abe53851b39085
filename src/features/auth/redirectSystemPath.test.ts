import { redirectSystemPath } from './redirectSystemPath';

test.each(['app.stipple:/oauthredirect?code=1', 'stipple://oauthredirect?code=1'])(
  'ignores %s',
  (path) => {
    expect(redirectSystemPath({ path })).toBeNull();
  },
);

test('passes a sign-in link to the router', () => {
  const path = 'stipple://email-link?code=1';

  expect(redirectSystemPath({ path })).toBe(path);
});
