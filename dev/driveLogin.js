/** The stand-in WebDAV drive. Requests to it never leave the page. */
export const DRIVE_LOGIN = {
  address: 'https://drive.example/dav/',
  username: 'sam',
  password: 'preview-password',
};
