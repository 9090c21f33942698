<resources>
    <color name="background">#F9F9FF</color>
    <color name="accent">#0064DC</color>
</resources>
