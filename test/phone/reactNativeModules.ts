// Stand-ins for the native halves of React Native and of the two community packages. Each follows
// the spec that its JavaScript calls: `Native*.js` in react-native/src/private/specs_DEPRECATED,
// and `NativeAsyncStorageModule.ts` and `NativeRNCNetInfo.ts`.

const LISTENED_TO = { addListener() {}, removeListeners() {} };
const STATUS = { unauthorized: 401, notFound: 404, rejected: 400 };

export const networkState = ({ online }) => ({
  type: online ? 'wifi' : 'none',
  isConnected: online,
  details: online ? { isConnectionExpensive: false } : null,
});

/** Puts the fake server behind HTTP, so that axios, the URLs and the contract's schemas all run. */
async function answer(server, { method, url, headers, data }) {
  const { origin, pathname, searchParams } = new URL(url);
  for (const route of server.routes().filter((each) => each.method === method)) {
    const path = new RegExp(`^/api${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(
      pathname,
    );
    if (!path) continue;
    const request = {
      params: { ...path.groups },
      query: Object.fromEntries(searchParams),
      body: data.string && JSON.parse(data.string),
    };
    const token = headers.authorization?.replace('Bearer ', '');
    const reply = await server.send(route, request, { server: origin, token });
    const fault = reply.ok && route.response.safeParse(reply.data).error;
    if (fault) console.error(`The fake reply of ${route.path} breaks the contract`, fault.message);
    if (reply.ok) return [200, reply.data];
    return [STATUS[reply.kind] ?? 500, { code: reply.code ?? 'internal', message: reply.kind }];
  }
  return [500, { code: 'internal', message: 'No reply is set up' }];
}

function networking(phone, emit) {
  async function send(id, request) {
    phone.requests.push(request);
    // Listeners learn their request's id only after this call has returned.
    await Promise.resolve();
    if (!phone.online) return emit('didCompleteNetworkResponse', [id, 'No network', false]);
    const [status, body] = await answer(phone.server, request);
    emit('didReceiveNetworkResponse', [id, status, {}, request.url]);
    emit('didReceiveNetworkData', [id, typeof body === 'string' ? body : JSON.stringify(body)]);
    emit('didCompleteNetworkResponse', [id, '', false]);
  }
  let lastId = 0;
  const sendRequest = {
    ios: (request, onId) => (onId(++lastId), void send(lastId, request)),
    android: (method, url, id, headers, data) =>
      void send(id, { method, url, headers: Object.fromEntries(headers), data }),
  }[phone.os];
  return { ...LISTENED_TO, sendRequest, abortRequest() {} };
}

function asyncStorage({ rows }) {
  const later = (work) => void Promise.resolve().then(work);
  return {
    multiGet: (keys, done) =>
      later(() =>
        done(
          null,
          keys.map((key) => [key, rows.get(key) ?? null]),
        ),
      ),
    multiSet: (pairs, done) => later(() => (pairs.forEach((pair) => rows.set(...pair)), done())),
    multiRemove: (keys, done) => later(() => (keys.forEach((key) => rows.delete(key)), done())),
  };
}

/** The modules of one launch, by native name. */
export function reactNativeModules(phone, emit) {
  return {
    Networking: networking(phone, emit),
    RNCAsyncStorage: asyncStorage(phone),
    RNCNetInfo: {
      ...LISTENED_TO,
      configure() {},
      getCurrentState: async () => networkState(phone),
    },
    AppState: {
      ...LISTENED_TO,
      getConstants: () => ({ initialAppState: phone.appState }),
      getCurrentAppState: (done) => done({ app_state: phone.appState }),
    },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => void phone.exits++ },
    ShareModule: {
      share: async (content) => (phone.shared.push(content), { action: 'sharedAction' }),
    },
    ActionSheetManager: {
      showShareActionSheetWithOptions(content, _onError, onDone) {
        phone.shared.push(content);
        onDone(true, 'com.apple.UIKit.activity.Mail');
      },
    },
  };
}
