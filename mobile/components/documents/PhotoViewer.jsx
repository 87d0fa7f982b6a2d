import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useFileDownload } from '@/components/documents/useFileDownload';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { Screen } from '@/components/layout/Screen';
import { useAdapters } from '@/hooks/store/useServices';
import { useLoader } from '@/hooks/useLoader';

const ZOOM_SCALE = 2.5;

// ScrollView's pinch zoom exists only on iOS.
function ScaledImage({ uri, label, scale }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const imageWidth = Math.min(width, height * aspectRatio) * scale;

  function measureImage() {
    Image.getSize(uri, (pixelWidth, pixelHeight) => setAspectRatio(pixelWidth / pixelHeight));
  }

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <ScrollView contentContainerStyle={styles.column}>
        <ScrollView horizontal nestedScrollEnabled contentContainerStyle={styles.row}>
          <Image
            // A file is decoded at the view's size, so a new size needs a new view.
            key={imageWidth}
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onLoad={measureImage}
            style={{ width: imageWidth, height: imageWidth / aspectRatio }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

/** The screen of the route `DocumentPhoto`, whose params are `{ name, fileKey, mime }`. */
export function PhotoViewer({ route }) {
  const { name, fileKey, mime } = route.params;
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const downloadFile = useFileDownload();
  const [uri, setUri] = useState(null);
  const [isZoomed, setIsZoomed] = useState(false);

  const loader = useLoader(
    useCallback(async () => {
      setUri(await fileStore.getFileUri(await downloadFile({ fileKey, mime })));
    }, [downloadFile, fileStore, fileKey, mime]),
  );
  const zoomAction = loader.isLoaded && {
    icon: isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline',
    label: t(isZoomed ? 'documents.zoomOut' : 'documents.zoomIn'),
    onPress: () => setIsZoomed(!isZoomed),
  };

  return (
    <Screen
      title={name}
      headerActions={[zoomAction]}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <LoadingBoundary loader={loader}>
        <ScaledImage uri={uri} label={name} scale={isZoomed ? ZOOM_SCALE : 1} />
      </LoadingBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
  viewport: { flex: 1 },
  column: { flexGrow: 1 },
  row: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
