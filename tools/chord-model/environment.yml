name: earsheet-chord-model
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.13
  - numpy
  - scipy
  - pysoundfile
  - mir_eval
  - mypy
  - ruff
