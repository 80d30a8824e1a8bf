export default {
  profileTitle: '프로필 사진',
  add: '사진 추가 (선택)',
  change: '사진 변경',
  visibility: '함께 일하거나 대화하는 사람에게만 보여요.',
  fromLibrary: '앨범에서 선택',
  fromCamera: '사진 찍기',
  remove: '사진 삭제',
  view: '사진 크게 보기',
  viewerTitle: '{{name}}님이 보낸 사진',
  loadFailed: '사진을 불러오지 못했어요.',
  openSettings: '설정 열기',
  failures: {
    cameraDenied: '카메라 권한이 꺼져 있어요. 설정에서 허용하거나 앨범에서 선택해 주세요.',
    unreadable: '사진을 열 수 없어요. 다른 사진을 선택해 주세요.',
  },
  errors: {
    unreadable: '읽을 수 없는 사진이에요. JPEG, PNG, WebP, GIF 파일을 보내 주세요.',
    tooLarge: '사진은 {{limit}}MB까지 보낼 수 있어요.',
    tooManyPixels: '사진은 {{limit}}메가픽셀까지 보낼 수 있어요.',
    malformedUpload: '업로드를 읽을 수 없어요. “photo” 항목에 파일 하나를 보내 주세요.',
  },
};
