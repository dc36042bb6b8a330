import { onlineManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import { View } from 'react-native';
import { persistOptions, queryClient } from '../api/queryClient';
import styles from '../styles/components/screenStyles';
import { layout } from '../styles/layout';
import Button from './Button';
import EmptyState from './EmptyState';

/** A cached response that caused the crash would cause it again. Offline, the cache is needed. */
async function restartApp() {
  if (onlineManager.isOnline()) {
    queryClient.clear();
    await persistOptions.persister.removeClient();
  }
  await reloadAppAsync();
}

/** React offers error boundaries only as class components. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={[styles.screen, layout.centered]}>
        <EmptyState
          icon="alert-circle-outline"
          title="Frontbench has stopped"
          message="Your saved answers and drafts are safe. Restart the app to carry on."
          action={<Button label="Restart" onPress={restartApp} />}
        />
      </View>
    );
  }
}
