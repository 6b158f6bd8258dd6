/** This iframe's operating system, which lives in the parent page. See panel/createPhone.js. */
export const phone = window.parent.preview.phones[window.name];
