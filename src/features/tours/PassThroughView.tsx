import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays out controls over the panorama, which still receives the touches between them. */
export function PassThroughView({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={className} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
