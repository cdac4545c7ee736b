export const dashboard = {
  district: 'Malda',
  near: 'Near {{place}}',
  outside: 'Outside Malda',
  connection: { connected: 'Connected', connecting: 'Connecting', disconnected: 'No signal' },
  toggle: 'Online',
  online: 'You are online',
  offline: 'You are offline',
  finishing: 'Last delivery',
  goOnline: 'Go online',
  duty: {
    looking: 'Looking for orders within {{km}} km',
    cutOff: 'Orders will come when the signal is back',
    delivering: 'Switch off to stop after this delivery',
    lastDelivery: 'You go offline after this delivery',
    offline: 'Go online to receive orders',
    noContact: 'Your phone was out of contact for two hours. Go online to receive orders',
  },
  earnedToday: 'Earned today',
  deliveriesToday: 'Deliveries today',
  thisWeek: 'This week',
  activeOrder: 'Active order · {{code}}',
  openOrder: 'Open order',
  needsYou: 'Needs your attention',
  next: {
    at_pickup: 'Ride to the seller',
    picked_up: 'Pick up the goods',
    at_drop: 'Ride to the customer',
    delivered: 'Hand over the goods',
  },
  lastDelivery: 'Last delivery',
  demo: {
    offline: 'Demo: your position in Malda is simulated. Go online to get a sample order.',
    online: 'Demo: a sample order is on its way.',
  },
  disclosure: {
    title: 'This app uses your location',
    use: 'While you are online or on a delivery, it collects your location to find orders near you and track the delivery, even when the app is closed or not in use.',
    who: 'The office sees it, and the customer does during their delivery. Nothing is recorded while you are off duty.',
    agree: 'Agree and continue',
  },
  moreProblems_one: '{{count}} more thing to fix',
  moreProblems_other: '{{count}} more things to fix',
  problem: {
    location_denied: {
      title: 'Location permission is needed',
      text: 'Orders go to partners near the pickup, so the app must know where you are.',
      fix: 'Allow location',
    },
    location_blocked: {
      title: 'Location permission is blocked',
      text: 'You cannot get orders without it. In Settings, open Permissions and allow Location for this app.',
      fix: 'Open settings',
    },
    approximate_location: {
      title: 'Precise location is off',
      text: 'An approximate position is too rough for orders. Turn on "Use precise location".',
      fix: 'Turn on precise location',
    },
    location_off: {
      title: "Your phone's location is off",
      text: 'You cannot get orders until you switch it on.',
      fix: 'Switch on location',
    },
    stale_gps: {
      title: 'No recent GPS position',
      text: 'You get no orders until the phone finds you. Step outside and keep the app open.',
      fix: 'Restart GPS',
    },
    weak_gps: {
      title: 'Weak GPS',
      text: 'Your position is too rough to use. Move away from walls and roofs.',
      fix: 'Restart GPS',
    },
    alerts_muted: {
      title: 'Order alerts are muted',
      text: 'You will not hear an order while the phone is in your pocket.',
      fix: 'Turn on alerts',
    },
    background_denied: {
      title: 'Tracking stops when the app is closed',
      text: 'Keep the app open to get orders and share your location.',
      fix: 'Allow location all the time',
    },
    battery_saver: {
      title: 'Battery saver is on',
      text: 'It can stop GPS and delay orders when the screen is off.',
      fix: 'Open battery settings',
    },
    battery_restricted: {
      title: 'The phone may stop this app',
      text: 'Set its battery use to "Unrestricted" so that orders reach you with the screen off.',
      fix: 'Open battery settings',
    },
    tracking_gap: {
      title: 'Tracking stopped for a while',
      text: 'The phone paused the app, so you may have missed orders. Allow it to run in the background.',
      fix: 'Open settings',
    },
  },
  readiness: {
    title: 'Readiness check',
    ready: 'Nothing stands between you and an order',
    gpsLater: 'GPS is checked once you go online.',
    passed: {
      location: 'Precise location is allowed and on',
      gps: 'GPS is good',
      alerts: 'Alerts are on',
      background: 'Tracking goes on with the screen off',
      battery: 'No battery limit was found',
    },
    test: 'Test the alert',
    testTitle: 'Test alert',
    testBody: 'A new order sounds like this.',
  },
  brand: {
    varies: 'The names differ a little from phone to phone.',
    xiaomi: {
      title: 'On Xiaomi, Redmi and Poco phones',
      steps:
        '1. Open Settings, Apps, Manage apps, then this app.\n2. Turn on Autostart.\n3. Open Battery saver and choose No restrictions.',
    },
    oppo: {
      title: 'On Oppo phones',
      steps:
        '1. Open Settings, Apps, App management, then this app.\n2. Open Battery usage.\n3. Turn on Allow background activity and Allow auto launch.',
    },
    vivo: {
      title: 'On Vivo phones',
      steps:
        '1. Open Settings, Battery, Background power consumption, then this app.\n2. Allow high background power use.\n3. In Settings, Apps, turn on Autostart for this app.',
    },
    realme: {
      title: 'On Realme phones',
      steps:
        '1. Open Settings, Apps, App management, then this app.\n2. Open Battery usage.\n3. Turn on Allow background activity and Allow auto launch.',
    },
  },
};
