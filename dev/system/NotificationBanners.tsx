import { useEffect, useState, type ReactNode } from 'react';

import {
  deliverNextNotification,
  listNotifications,
  notifier,
  subscribeToNotifications,
  tapNotification,
} from '@/dev/services/notifier';

import './system.css';

const POLL_INTERVAL_MS = 1000;

/** Shows each delivered notification above the app and its lock, until it is tapped or cleared. */
export function NotificationBanners(): ReactNode {
  const [notifications, setNotifications] = useState(listNotifications);

  useEffect(() => subscribeToNotifications(() => setNotifications(listNotifications())), []);

  useEffect(() => {
    const timer = setInterval(() => deliverNextNotification(Date.now()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="system-notifications">
      {notifications
        .filter(({ isDelivered }) => isDelivered)
        .map(({ id, title, body }) => (
          <section key={id} aria-label="Notification">
            <button onClick={() => tapNotification(id)}>
              <small>Wristfolio</small>
              <strong>{title}</strong>
              {body}
            </button>
            <button aria-label="Clear notification" onClick={() => void notifier.remove(id)}>
              ×
            </button>
          </section>
        ))}
    </div>
  );
}
