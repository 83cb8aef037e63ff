import { useWindowDimensions } from 'react-native';
import RoomPhoto from './RoomPhoto';

const MIN_WINDOW_HEIGHT = 780;

/** Renders nothing in a short window, where the photo would push the details out of view. */
export default function ConfirmationPhoto({ room }) {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return <RoomPhoto room={room} variant="card" />;
}
