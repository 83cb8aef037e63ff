import { act } from '@testing-library/react-native';
import { Profiler } from 'react';

const FRAME_MS = 16;

const renderedIds = [];

/** Builds a module for jest.mock whose component records each render under `getId(props)`. */
export function profileComponent(Component, getId) {
  function ProfiledComponent(props) {
    return (
      <Profiler id={getId(props)} onRender={id => renderedIds.push(id)}>
        <Component {...props} />
      </Profiler>
    );
  }
  return { __esModule: true, default: ProfiledComponent };
}

/** Waits for the next frame, then returns the sorted ids of the renders since the last call. */
export async function takeRenderedIds() {
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  return renderedIds.splice(0).sort();
}
