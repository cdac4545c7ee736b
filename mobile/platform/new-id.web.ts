// The browser's own `randomUUID` is missing on plain HTTP, which is how a phone opens the demo over a LAN.
export { v4 as newId } from 'uuid';
