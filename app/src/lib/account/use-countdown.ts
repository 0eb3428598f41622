import { useEffect, useState } from 'react';

/** The seconds left, and the function that starts a wait. It follows the clock through a sleep. */
export function useCountdown(initialSeconds = 0): [number, (seconds: number) => void] {
  const [now, setNow] = useState(Date.now);
  const [until, setUntil] = useState(now + initialSeconds * 1000);
  const running = until > now;

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, [running]);

  function start(seconds: number): void {
    const time = Date.now();
    setNow(time);
    setUntil(time + seconds * 1000);
  }
  return [running ? Math.ceil((until - now) / 1000) : 0, start];
}
