import { createElement, useImperativeHandle } from 'react';

/** The ref methods of the map and of its markers. */
export const commands = {
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
};

function createHost(name) {
  return function Host({ ref, ...props }) {
    useImperativeHandle(ref, () => commands);
    return createElement(name, { testID: name, ...props });
  };
}

export const PROVIDER_GOOGLE = 'google';
export const Marker = createHost('Marker');
export default createHost('GoogleMap');
