/** `smallIcon` names android/app/src/main/res/drawable/ic_notification.xml. */
export const ANDROID_NOTIFICATION_STYLE = {smallIcon: 'ic_notification', color: '#C2452A'};
