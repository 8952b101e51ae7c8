import './controlPanel.css';
import { createElement } from './createElement';

function createControl({ label, options, select, run }) {
  if (run) return createElement('button', { onclick: () => run() }, [label]);
  const input = createElement(
    'select',
    { onchange: () => select(options[input.value]) },
    Object.keys(options).map((optionLabel) => new Option(optionLabel)),
  );
  return createElement('label', {}, [label, input]);
}

/** Adds the controls (see fakeControls.js) beside the app. They are hidden in a narrow window. */
export function showControlPanel(controlsByTitle) {
  const groups = Object.entries(controlsByTitle).flatMap(([title, controls]) => [
    createElement('h2', {}, [title]),
    ...controls.map(createControl),
  ]);
  document.body.append(createElement('aside', { id: 'control-panel', dir: 'ltr' }, groups));
}
