export function createFakePhotoPicker() {
  return {
    pickPhoto: jest.fn(async () => ({ uri: 'file:///photo.jpg', name: 'photo', type: 'image/jpeg' })),
  };
}
