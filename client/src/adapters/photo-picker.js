import * as ImagePicker from 'expo-image-picker';

/** Opens the system's photo picker, which needs no permission. */
export function createPhotoPicker() {
  return {
    /** Resolves to a value for `FormData.append`, or to null when the user cancels. */
    async pickPhoto() {
      // Cropping re-encodes the photo, so a HEIC original reaches the server as JPEG.
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
        quality: 0.8,
      });
      if (!assets) return null;
      return { uri: assets[0].uri, name: 'photo', type: assets[0].mimeType ?? 'image/jpeg' };
    },
  };
}
