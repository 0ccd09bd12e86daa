// Only Android runs the app's code to draw its widget.
export {};
