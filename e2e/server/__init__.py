"""The API as the end-to-end tests run it: the dev entry point, with a clock that tests can advance."""
