import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Returns a function whose key stays the same for equal input, so that a retry counts once. */
export function useIdempotencyKey(): (input: object) => string {
  const lastRequestRef = useRef({ inputJson: '', key: '' });
  return (input) => {
    const inputJson = JSON.stringify(input);
    if (lastRequestRef.current.inputJson !== inputJson) {
      lastRequestRef.current = { inputJson, key: randomUUID() };
    }
    return lastRequestRef.current.key;
  };
}
