<resources>
    <color name="brand">#4F46E5</color>
</resources>
