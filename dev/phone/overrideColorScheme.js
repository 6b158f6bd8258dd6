// react-native-web reads this media query once, on import. Replacing it gives each phone a color
// scheme of its own, whatever the browser prefers.
import {phone} from './phone';

const DARK_QUERY = '(prefers-color-scheme: dark)';

const matchBrowserMedia = window.matchMedia;
const unsubscribeByListener = new Map();

const darkQueryList = {
  get matches() {
    return phone.getState().isDark;
  },
  addListener: listener =>
    unsubscribeByListener.set(
      listener,
      phone.subscribe(() => listener(darkQueryList)),
    ),
  removeListener: listener => unsubscribeByListener.get(listener)?.(),
};

window.matchMedia = query => (query === DARK_QUERY ? darkQueryList : matchBrowserMedia(query));
