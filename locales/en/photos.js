export default {
  profileTitle: 'Profile photo',
  add: 'Add a photo (optional)',
  change: 'Change photo',
  visibility: 'Only people you work or chat with can see it.',
  fromLibrary: 'Choose from library',
  fromCamera: 'Take a photo',
  remove: 'Remove photo',
  view: 'View photo',
  viewerTitle: 'Photo from {{name}}',
  loadFailed: 'The photo did not load.',
  openSettings: 'Open settings',
  failures: {
    cameraDenied: 'Camera permission is off. Allow it in settings, or choose from your library.',
    unreadable: 'This photo could not be opened. Try another one.',
  },
  errors: {
    unreadable: 'This is not a readable photo. Send a JPEG, PNG, WebP or GIF.',
    tooLarge: 'A photo can be at most {{limit}} MB.',
    tooManyPixels: 'A photo can have at most {{limit}} megapixels.',
    malformedUpload: 'The upload could not be read. Send one file in the form field “photo”.',
  },
};
