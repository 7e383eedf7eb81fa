import { createContext, useContext, useEffect, useRef } from 'react';

const InputSequenceContext = createContext([]);

/** Lets the return key move through the text fields below it, in mounting order. */
export function InputSequence({ children }) {
  return (
    <InputSequenceContext value={useRef([]).current}>
      {children}
    </InputSequenceContext>
  );
}

export function useSequencedInput() {
  const inputRefs = useContext(InputSequenceContext);
  const inputRef = useRef(null);

  useEffect(() => {
    inputRefs.push(inputRef);
    return () => {
      inputRefs.splice(inputRefs.indexOf(inputRef), 1);
    };
  }, [inputRefs]);

  function focusNextInput() {
    const nextInputRef = inputRefs[inputRefs.indexOf(inputRef) + 1];
    if (nextInputRef) {
      nextInputRef.current.focus();
    } else {
      inputRef.current.blur();
    }
  }

  return { inputRef, focusNextInput };
}
