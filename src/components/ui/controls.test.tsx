import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderScreen } from '../../../test/renderApp';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { useToast } from './ToastProvider';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name, nativeEvent?) =>
  fireEvent.press(screen.getByRole('button', { name }), nativeEvent && { nativeEvent });

afterEach(() => wait(1_000));

describe('a second tap', () => {
  async function steps() {
    function Steps() {
      const [step, setStep] = useState(1);
      return <Button key={step} label={`Step ${step}`} onPress={() => setStep(step + 1)} />;
    }
    await renderScreen(<Steps />);
    press('Step 1', { pageX: 200, pageY: 700 });
  }

  it('does nothing to the control that has come under the finger, until a moment later', async () => {
    await steps();
    for (const pageX of [204, 190]) {
      await wait(150);
      press('Step 2', { pageX, pageY: 706 });
    }
    await wait(100);
    press('Step 2', { pageX: 200, pageY: 700 });
    expect(screen.getByText('Step 3')).toBeOnTheScreen();
  });

  it.each([
    ['on the next row', { pageX: 200, pageY: 748 }],
    ['by keyboard or screen reader', {}],
  ])('counts at once when it is %s', async (_, place) => {
    await steps();
    press('Step 2', place);
    expect(screen.getByText('Step 3')).toBeOnTheScreen();
  });
});

describe('toasts', () => {
  async function toaster() {
    const held = { undone: [] };
    function Host() {
      const [open, setOpen] = useState(false);
      Object.assign(held, useToast(), { setOpen });
      return <Screen>{open && <Sheet title="Filter" />}</Screen>;
    }
    await renderScreen(<Host />);
    const show = (message, name?) =>
      act(() => held.show({ message, undo: name && (() => held.undone.push(name)) }));
    return { show, undone: held.undone, setOpen: (open) => act(() => held.setOpen(open)) };
  }

  it('keep every Undo through later actions, and undo the newest first', async () => {
    const { show, undone } = await toaster();
    show('Removed', 'first');
    await wait(9_000);
    show('Marked as read', 'sweep');
    show('Link copied');
    show('Removed', 'second');
    await wait(9_000);
    expect(screen.getByText('Removed (2)')).toBeOnTheScreen();
    for (const undo of screen.getAllByRole('button', { name: 'Undo' })) fireEvent.press(undo);
    expect(undone).toEqual(['sweep', 'second', 'first']);
    expect(screen.queryByText(/Removed/)).toBeNull();
  });

  it('show over a sheet when they come from it, and otherwise wait for it to close', async () => {
    const { show, setOpen } = await toaster();
    const shown = () => ['Removed', 'Following'].map((text) => screen.queryAllByText(text).length);
    show('Removed', 'first');
    setOpen(true);
    show('Following', 'second');
    expect(shown()).toEqual([0, 1]);
    setOpen(false);
    expect(shown()).toEqual([1, 1]);
  });

  it('end by themselves, and then undo nothing with a later one', async () => {
    const { show, undone } = await toaster();
    show('Removed', 'first');
    await wait(10_000);
    show('Removed', 'second');
    press('Undo');
    expect(undone).toEqual(['second']);
  });
});

describe('a dialog over a sheet', () => {
  function Editor({ nested }) {
    const [open, setOpen] = useState('sheet');
    const dialog = open === 'both' && (
      <Dialog
        title="Discard changes?"
        confirmLabel="Discard"
        onConfirm={() => setOpen('none')}
        onCancel={() => setOpen('sheet')}
      />
    );
    if (open === 'none') return null;
    return (
      <>
        <Sheet title="Filter" onClose={() => setOpen('both')}>
          {nested && dialog}
        </Sheet>
        {!nested && dialog}
      </>
    );
  }

  it.each([true, false])('shares its Modal, and alone takes Back; nested: %s', async (nested) => {
    await renderScreen(<Editor nested={nested} />);
    const back = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    const headings = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
    back();
    expect(headings()).toEqual(['Discard changes?']);
    back();
    expect(headings()).toEqual(['Filter']);
    back();
    press('Discard');
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  });
});
