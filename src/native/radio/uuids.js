// The same for every install, so that an advertisement identifies nobody.
export const SERVICE_UUID = '04544e4c-680c-486a-b18f-0c44745d0f7f';
export const FRAME_UUID = '4a2e56a9-b666-436b-8548-5173b2f2d9be';
