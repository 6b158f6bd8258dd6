/** The privacy page's text. docs/bluetooth.md and docs/storage.md hold the underlying facts. */
export const PRIVACY_TOPICS = [
  {
    title: 'What is stored',
    facts: [
      {
        icon: 'cellphone',
        title: 'Your moments, on this phone',
        text: 'Your name, your people, the times you were together, and your notes, photos and clips. Each person keeps their own copy of a moment and can’t see yours.',
      },
      {
        icon: 'map-marker-outline',
        title: 'Only the places you add',
        text: 'Your location is read when you add a place, and is rounded to about 100 meters. Photos are stored without their location.',
      },
      {
        icon: 'key-outline',
        title: 'A key for each person',
        text: 'It’s made when you scan each other, and kept in your phone’s secure storage.',
      },
    ],
  },
  {
    title: 'What is sent',
    facts: [
      {
        icon: 'bluetooth',
        title: 'Short Bluetooth signals',
        text: 'They change every 15 minutes and carry no name or location. Say hi and Find are encrypted, and go straight to the other phone.',
      },
      {
        icon: 'qrcode',
        title: 'Your name, in your code',
        text: 'Whoever scans your code sees the name you chose.',
      },
      {
        icon: 'cloud-lock-outline',
        title: 'A backup, if you set one up',
        text: 'It’s encrypted on this phone first. Your drive sees how big it is and when it’s made, but not what’s in it. Nothing else uses the internet.',
      },
      {
        icon: 'share-variant-outline',
        title: 'What you choose to share',
        text: 'Posters, invites, exports and saved photos leave Nearkeep only when you ask, and aren’t encrypted. “Open in maps” gives your maps app that one spot.',
      },
    ],
  },
  {
    title: 'What your people can tell',
    facts: [
      {
        icon: 'account-heart-outline',
        title: 'Someone you’re connected with',
        text: 'Their phone knows when you’re within Bluetooth range. It shows how close you are only after you allow Find. They aren’t told about a nickname, or that you muted or hid them.',
      },
      {
        icon: 'account-off-outline',
        title: 'Someone you pause or remove',
        text: 'They aren’t told. Their phone stops finding yours within about 5 minutes, just as if your Bluetooth were off, so they may notice that moments have stopped. They keep the moments they already have.',
      },
    ],
  },
  {
    title: 'What a stranger can tell',
    facts: [
      {
        icon: 'radar',
        title: 'That your phone is there',
        text: 'Someone nearby with special tools can see that it runs Nearkeep and signals to other phones, and could recognize it again for up to 45 minutes. They can’t learn your name or read your moments.',
      },
      {
        icon: 'swap-horizontal',
        title: 'Signals can be passed along',
        text: 'Someone with equipment near both of you could make it look as if you were together.',
      },
      {
        icon: 'camera-off-outline',
        title: 'Keep your codes to yourselves',
        text: 'Someone who photographs both codes while you connect could pose as either of you, and tell when you’re near. If that happens, use Reconnect.',
      },
    ],
  },
];
